/** The most that Discord takes in one message. */
export const MAX_CHAT_MESSAGE_LENGTH = 2000;
