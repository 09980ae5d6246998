export type Unsubscribe = () => void;

/** Carries JSON messages between server processes. A message may be lost. */
export interface Bus {
  /** Equal for the processes that receive each other's messages. */
  readonly namespace: string;
  isConnected(): boolean;
  publish(subject: string, message: unknown): void;
  /** Publishers are our own processes, so `Message` is trusted rather than parsed. */
  subscribe<Message>(subject: string, handler: (message: Message) => void): Unsubscribe;
  /** Calls the `onMessageLoss` listeners of every process. */
  reportMessageLoss(): void;
  /** Messages may have been lost, so whatever relies on them must read the database again. */
  onMessageLoss(listener: () => void): Unsubscribe;
}
