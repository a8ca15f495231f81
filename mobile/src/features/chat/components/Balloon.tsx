export { ChatBubble as Balloon } from './ChatBubble';
