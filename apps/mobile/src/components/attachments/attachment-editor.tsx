import type { ReactElement } from 'react';

interface Props {
  reportId: string;
  /** Tells apart the editors of one inspection. */
  pointId?: string;
  attachmentIds: string[];
  onChange: (attachmentIds: string[]) => void;
  /** Wraps each pick or capture up to its `onChange`, so that the owner can save first and wait for it. */
  runTask: (runTask: () => Promise<void>) => Promise<void>;
}

export function AttachmentEditor(_props: Props): ReactElement | null {
  return null; // TODO
}
