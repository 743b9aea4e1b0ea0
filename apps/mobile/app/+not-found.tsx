export { NotFoundRedirect as default } from '../src/features/navigation/navigators';
