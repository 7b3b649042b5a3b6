import { Button, type ButtonProps } from '@mantine/core';
import { IconDownload } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { type Download, useDownload } from './use-download';

export function DownloadButton({ path, fileName, ...props }: Download & ButtonProps): ReactNode {
  const download = useDownload();
  return (
    <Button
      leftSection={<IconDownload size={18} />}
      {...props}
      loading={download.isPending}
      onClick={() => download.mutate({ path, fileName })}
    />
  );
}
