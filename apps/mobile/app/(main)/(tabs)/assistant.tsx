export { AssistantScreen as default } from '../../../src/features/assistant/AssistantScreen';
