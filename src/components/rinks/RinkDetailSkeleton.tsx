import type { ReactElement } from 'react';
import { CardSkeleton } from '@/components/ui/ListSkeleton';
import { RinkArt } from '@/components/ui/RinkArt';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/spacing';
import { HeroLayout } from './HeroLayout';

export function RinkDetailSkeleton(): ReactElement {
  return (
    <HeroLayout hero={<RinkArt tint="indoor" crop="hero" />}>
      <Skeleton>
        <SkeletonBlock width="70%" height={SPACING.xxl} />
        <SkeletonBlock width="50%" height={SPACING.lg} />
        <SkeletonBlock width="35%" height={SPACING.xxl} radius="tag" />
        <CardSkeleton />
        <CardSkeleton leadingShape="control" />
      </Skeleton>
    </HeroLayout>
  );
}
