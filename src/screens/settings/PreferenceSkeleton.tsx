import { ListGroup } from '../../components/ListGroup';
import { ListRowSkeleton } from '../../components/ListRowSkeleton';
import { Skeleton } from '../../components/Skeleton';

/** The placeholder of `PreferenceSections`. */
export function PreferenceSkeleton({ hasStations }: { hasStations: boolean }) {
  return (
    <>
      {hasStations && <SectionSkeleton rowCount={3} subtitleLineCount={2} />}
      <SectionSkeleton rowCount={3} subtitleLineCount={0} />
      <SectionSkeleton rowCount={1} subtitleLineCount={2} />
    </>
  );
}

function SectionSkeleton({
  rowCount,
  subtitleLineCount,
}: {
  rowCount: number;
  subtitleLineCount: number;
}) {
  return (
    <>
      <Skeleton width={88} height={12} />
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <ListRowSkeleton key={index} subtitleLineCount={subtitleLineCount} hasSwitch />
        ))}
      </ListGroup>
    </>
  );
}
