import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import type { FieldBinding } from '@/components/form/TextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PAYMENT_METHODS, type PaymentMethod } from '@/db/schema';

export function PaymentMethodField<Values extends FieldValues>(
  props: FieldBinding<Values, PaymentMethod>,
): ReactNode {
  const { control, name, label } = props;
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Field label={label}>
      <SegmentedControl<PaymentMethod>
        label={label}
        values={PAYMENT_METHODS}
        selectedValue={field.value}
        getValueLabel={(method) => t(`money.paymentMethods.${method}`)}
        onChange={field.onChange}
      />
    </Field>
  );
}
