import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { PhoneField } from "@/components/form/phone-field";
import { SelectField } from "@/components/form/select-field";
import { EmailField, TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-title";
import { BUSINESS_CATEGORIES } from "@/constants/business-categories";
import type { BusinessForm } from "./use-edit-business-form";

const CATEGORY_OPTIONS = Object.entries(BUSINESS_CATEGORIES).map(([value, category]) => ({ value, ...category }));

export function BusinessIdentityFields({ form: { control, setFocus } }: { form: BusinessForm }): ReactNode {
  const country = useWatch({ control, name: "country" });
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label="Business name"
          autoCapitalize="words"
          autoComplete="organization"
        />
        <SelectField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      </Card>
      <SectionLabel label="How clients reach you" />
      <Card>
        <PhoneField
          control={control}
          name="phone"
          label="Phone"
          country={country}
          autoComplete="tel"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("email")}
        />
        <EmailField
          control={control}
          name="email"
          label="Email"
          autoComplete="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("address")}
        />
        <TextField
          control={control}
          name="address"
          label="Address (optional)"
          autoComplete="street-address"
          autoCapitalize="words"
        />
      </Card>
    </>
  );
}
