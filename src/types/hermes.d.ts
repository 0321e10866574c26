/** Globals that Hermes provides and React Native's types omit. */
declare function atob(base64Text: string): string;
declare function queueMicrotask(callback: () => void): void;
