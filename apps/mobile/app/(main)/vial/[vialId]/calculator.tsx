export { VialCalculatorScreen as default } from '../../../../src/features/calculator/VialCalculatorScreen';
