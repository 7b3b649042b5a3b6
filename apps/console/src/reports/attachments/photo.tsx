import { Center, UnstyledButton } from '@mantine/core';
import { useInViewport } from '@mantine/hooks';
import { IconPhotoOff } from '@tabler/icons-react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useCallback } from 'react';
import { fetchBlob } from '../../api/client';
import { QueryContent } from '../../components/query-content';
import classes from './attachments.module.css';

/** An `img` cannot send the access token, so the bytes are fetched. They never change. */
function useImageBlob(path: string, isEnabled = true): UseQueryResult<Blob> {
  return useQuery({ queryKey: [path], queryFn: () => fetchBlob(path), staleTime: 'static', enabled: isEnabled });
}

function BlobImage({ blob, alt }: { blob: Blob; alt: string }): ReactNode {
  const attachSource = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return <img ref={attachSource} alt={alt} />;
}

interface PhotoProps {
  path: string;
  label: string;
}

export function Photo({ path, label }: PhotoProps): ReactNode {
  return <QueryContent query={useImageBlob(path)}>{(blob) => <BlobImage blob={blob} alt={label} />}</QueryContent>;
}

/** Loads when it scrolls into view, because an inspection can have hundreds of photos. */
export function Thumbnail({ path, label, onClick }: PhotoProps & { onClick: () => void }): ReactNode {
  const { ref, inViewport } = useInViewport<HTMLButtonElement>();
  const { data: blob, isError } = useImageBlob(`${path}?size=thumbnail`, inViewport);
  return (
    <UnstyledButton ref={ref} className={classes.thumbnail} aria-label={label} onClick={onClick}>
      {blob && <BlobImage blob={blob} alt="" />}
      {isError && (
        <Center c="dimmed">
          <IconPhotoOff />
        </Center>
      )}
    </UnstyledButton>
  );
}
