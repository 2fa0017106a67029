export type OutgoingFile = { name: string; kind: 'json' | 'csv'; text: string };

export type PickedFile = {
  /** In bytes. Some of Android's providers do not tell. */
  size: number | undefined;
  read(): Promise<Uint8Array>;
  /** Frees the space that picking it took, read or not. */
  close?(): void;
};

export const MIME_TYPES = { json: 'application/json', csv: 'text/csv' } as const;
