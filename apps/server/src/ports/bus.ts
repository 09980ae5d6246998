export type Unsubscribe = () => void;

/** Carries JSON messages between server processes. A message may be lost. */
export interface Bus {
  publish(subject: string, message: unknown): void;
  /** Publishers are our own processes, so `Message` is trusted rather than parsed. */
  subscribe<Message>(subject: string, handler: (message: Message) => void): Unsubscribe;
  /** Called after a break, so that whatever relies on messages can read the database again. */
  onReconnect(listener: () => void): Unsubscribe;
}
