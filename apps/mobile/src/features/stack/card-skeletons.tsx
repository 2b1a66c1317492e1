import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/ui/card';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

export function CardSkeletons({ count }: { count: number }): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: count }, (_item, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row gap-3">
            <Skeleton className="h-16 w-16" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-5 w-1/3" />
              <Skeleton className="h-3.5 w-1/2" />
              <Skeleton className="h-3.5 w-3/4" />
            </View>
          </View>
          <Skeleton className="h-6 w-1/2" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
