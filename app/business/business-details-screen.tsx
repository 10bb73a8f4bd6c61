import type { ReactNode } from "react";
import { FormHeader } from "@/components/form/form-header";
import { Screen } from "@/components/ui/screen";
import { useMembership } from "@/hooks/use-account";
import { useGetBusinessQuery } from "@/lib/api/businesses";
import { BusinessIdentityFields } from "./business-identity-fields";
import { RegionFields } from "./region-fields";
import { useEditBusinessForm } from "./use-edit-business-form";

export function BusinessDetailsScreen(): ReactNode {
  const { businessId } = useMembership();
  const { currentData: detail } = useGetBusinessQuery(businessId);
  const { form, submit } = useEditBusinessForm();
  return (
    <Screen header={<FormHeader title="Business details" formState={form.formState} onSave={submit} />}>
      <BusinessIdentityFields form={form} />
      <RegionFields
        form={form}
        isCurrencyLocked={detail?.isCurrencyLocked}
        isTimeZoneLocked={detail?.isTimeZoneLocked}
      />
    </Screen>
  );
}
