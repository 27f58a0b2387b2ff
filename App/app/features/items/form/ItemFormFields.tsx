import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { MAX_PUBLIC_NOTE_LENGTH } from '@tapsake/data/limits';

import { FormField } from '@app/components/FormField';
import { ListSection } from '@app/components/ListSection';

import { CategoryRow } from './CategoryRow';
import { PhotoField } from './PhotoField';
import { SiteRow } from './SiteRow';
import type { ItemFormValues } from './useItemForm';

/** Without the autofill hints, the system offers the user's own name for a field labelled "Name". */
const SINGLE_LINE_FIELD_PROPS: TextInputProps = {
  autoComplete: 'off',
  textContentType: 'none',
  returnKeyType: 'done',
};
const IDENTIFIER_FIELD_PROPS: TextInputProps = {
  ...SINGLE_LINE_FIELD_PROPS,
  autoCapitalize: 'characters',
  autoCorrect: false,
};

interface Props {
  control: Control<ItemFormValues>;
  orgId: string | null;
  /** A row that chooses who owns a new item. */
  ownerRow?: ReactNode;
}

export function ItemFormFields({ control, orgId, ownerRow }: Props) {
  return (
    <>
      <Controller
        control={control}
        name="photo"
        render={({ field }) => <PhotoField photo={field.value} onChange={field.onChange} />}
      />
      <ListSection>
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="What is it?"
          autoCapitalize="sentences"
          {...SINGLE_LINE_FIELD_PROPS}
        />
        <Controller
          control={control}
          name="category"
          render={({ field }) => <CategoryRow category={field.value} onChange={field.onChange} />}
        />
        {ownerRow}
        {orgId !== null && (
          <Controller
            control={control}
            name="siteId"
            render={({ field }) => (
              <SiteRow orgId={orgId} siteId={field.value} onChange={field.onChange} />
            )}
          />
        )}
      </ListSection>
      <ListSection>
        <FormField
          control={control}
          name="publicNote"
          label="Public note (optional)"
          placeholder="A few words for whoever finds it"
          characterLimit={MAX_PUBLIC_NOTE_LENGTH}
          multiline
        />
      </ListSection>
      <ListSection>
        <FormField
          control={control}
          name="serialNumber"
          label="Serial number (optional)"
          placeholder="As printed on the item"
          {...IDENTIFIER_FIELD_PROPS}
        />
        {orgId !== null && (
          <FormField
            control={control}
            name="assetNumber"
            label="Asset number (optional)"
            placeholder="Your own reference"
            {...IDENTIFIER_FIELD_PROPS}
          />
        )}
      </ListSection>
    </>
  );
}
