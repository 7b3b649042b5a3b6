import { useEffect, useRef } from 'react';

interface AttachmentIds {
  getIds: () => string[];
  addId: (attachmentId: string) => void;
  removeId: (attachmentId: string) => void;
}

/** Changes the list from asynchronous code, which can add a second id before the owner has rendered the first. */
export function useAttachmentIds(attachmentIds: string[], onChange: (attachmentIds: string[]) => void): AttachmentIds {
  const renderedRef = useRef({ attachmentIds, onChange });
  const unrenderedIdsRef = useRef<string[]>([]);

  useEffect(() => {
    renderedRef.current = { attachmentIds, onChange };
    unrenderedIdsRef.current = unrenderedIdsRef.current.filter((id) => !attachmentIds.includes(id));
  });

  function getIds(): string[] {
    return [...renderedRef.current.attachmentIds, ...unrenderedIdsRef.current];
  }

  return {
    getIds,
    addId(attachmentId) {
      unrenderedIdsRef.current.push(attachmentId);
      renderedRef.current.onChange(getIds());
    },
    removeId: (attachmentId) => renderedRef.current.onChange(getIds().filter((id) => id !== attachmentId)),
  };
}
