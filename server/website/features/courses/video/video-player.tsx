import { Box, Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';
import { QueryView } from '../../../components/query-view.tsx';
import { getFileDownload } from '../../../generated/index.ts';

function VideoFrame(props: Pick<ComponentProps<'video'>, 'src' | 'ref' | 'onLoadedMetadata'>): ReactElement {
  return <Box component="video" controls preload="metadata" w="100%" mah={380} bg="black" bdrs="md" {...props} />;
}

export function StoredVideo({ storageKey }: { storageKey: string }): ReactElement {
  const urlQuery = useQuery({
    queryKey: ['lesson-video', storageKey],
    queryFn: async () => (await getFileDownload({ path: { key: storageKey } })).data.url,
    // A new URL would restart playback, and a cached one may have expired.
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <QueryView query={urlQuery} skeleton={<Skeleton height={200} />}>
      {(url) => <VideoFrame src={url} />}
    </QueryView>
  );
}

export function LocalVideo({ file, onLoad }: { file: File; onLoad: (durationSec: number) => void }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const url = URL.createObjectURL(file);
    videoRef.current?.setAttribute('src', url);
    return () => URL.revokeObjectURL(url);
  }, [file]);

  return (
    <VideoFrame
      ref={videoRef}
      onLoadedMetadata={({ currentTarget: { duration } }) => {
        if (Number.isFinite(duration)) onLoad(Math.round(duration));
      }}
    />
  );
}
