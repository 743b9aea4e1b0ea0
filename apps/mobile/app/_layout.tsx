export { RenderErrorScreen as ErrorBoundary } from '../src/features/errors/RenderErrorScreen';
export { RootNavigator as default } from '../src/features/navigation/navigators';
