import type { SectionContents } from '@onhand/core/cv/content';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { sectionSchemas } from '@onhand/core/cv/section-schemas';
import { useStore } from '@tanstack/react-form';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CityPicker } from '@/features/catalog/city-picker';
import { useCityNames } from '@/features/catalog/use-city-catalog';

import { CatalogField } from './catalog-field';
import type { FieldsProps, SectionForm } from './form-types';
import { suggestCityIds } from './suggest-cities';

function LocationsFields({ form }: FieldsProps<SectionContents['locations']>): ReactNode {
  const getCityName = useCityNames();
  const mainCityId = useStore(form.store, (state) => state.values.city_ids[0]);
  const { data: suggestedIds = [] } = useQuery({
    queryKey: ['suggested-cities', mainCityId],
    queryFn: () => suggestCityIds(mainCityId),
    staleTime: Infinity,
  });

  return (
    <form.AppField name="city_ids">
      {() => (
        <CatalogField
          section="locations"
          limit={CV_LIMITS.cityCount}
          suggestedIds={suggestedIds}
          getName={(id) => getCityName(id) ?? '…'}
          Picker={CityPicker}
        />
      )}
    </form.AppField>
  );
}

export const locationsForm: SectionForm<'locations'> = {
  schema: sectionSchemas.locations,
  toValues: ({ city_ids }) => ({ city_ids }),
  Fields: LocationsFields,
};
