export interface MessageService {}
