/** Metro implements `require.context` and Jest does not. This substitutes expo-router's Node version. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      call.replaceWith(template.expression.ast`
        require('expo-router/internal/testing').requireContext(
          require('node:path').resolve(__dirname, ${call.node.arguments[0]}),
        )
      `);
    },
  },
});
