import { cityArea, type City } from '@sparedex/domain/cities/types';
import { PALETTE } from '@sparedex/domain/look';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Picker, type Choice } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState, FailedState, LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { unreachableError } from '@/lib/serviceError';

interface PickerProps {
  selectedId: number | null | undefined;
  onPick: (city: City) => void;
}

interface Props extends PickerProps {
  visible: boolean;
  title?: string;
  onClose: () => void;
}

/** The list is megabytes, so it waits until a picker opens. A phone has it in its bundle; a browser downloads it. */
async function loadFinder(): Promise<(text: string) => City[]> {
  try {
    return (await import('@sparedex/domain/cities/find')).findCities;
  } catch (error) {
    throw unreachableError(error);
  }
}

function describe(city: City): Choice {
  return {
    title: city.name,
    caption: cityArea(city),
    picture: <Icon name="city-variant" size={22} color={PALETTE.muted} />,
  };
}

function CityPicker(props: PickerProps): ReactNode {
  const {
    data: find,
    error,
    refetch,
  } = useQuery({ queryKey: ['cityFinder'], queryFn: loadFinder, staleTime: Infinity, gcTime: Infinity });
  if (error) return <FailedState error={error} onRetry={refetch} />;
  if (!find) return <LoadingState label="Loading cities" />;
  return (
    <Picker
      {...props}
      searchLabel="Search cities"
      placeholder="City or town"
      find={find}
      describe={describe}
      prompt={
        <EmptyState
          icon="city-variant"
          title="Type a city's name"
          message="Its local spelling works too. A district counts as its city."
        />
      }
      empty={
        <EmptyState
          icon="magnify"
          title="No city matches"
          message="Check the spelling, or try a larger town nearby."
        />
      }
      footer={
        <Text variant="caption" className="text-center">
          City names from GeoNames, CC BY 4.0
        </Text>
      }
    />
  );
}

export function CitySheet({
  visible,
  title = 'Choose your city',
  selectedId,
  onPick,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet
      tall
      visible={visible}
      title={title}
      subtitle="Not listed? Pick the nearest one."
      onClose={onClose}
    >
      <CityPicker
        selectedId={selectedId}
        onPick={(city) => {
          onClose();
          onPick(city);
        }}
      />
    </Sheet>
  );
}
