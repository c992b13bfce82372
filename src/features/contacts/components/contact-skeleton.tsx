import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { radii } from '@/styles/tokens';
import { useStyles } from './contact-profile.styles';

export function ContactSkeleton(): ReactElement {
  return (
    <Skeleton style={useStyles().skeleton}>
      <SkeletonBlock width={72} height={72} />
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock width="55%" height={22} />
      <SkeletonBlock width="100%" height={58} borderRadius={radii.card} />
      <SkeletonBlock width="100%" height={160} borderRadius={radii.card} />
    </Skeleton>
  );
}
