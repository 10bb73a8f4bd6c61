import { Fragment, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { SelectOption } from "@/components/form/option-list";
import { SelectField } from "@/components/form/select-field";
import { QuerySection } from "@/components/query-section";
import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-title";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { RADII, SIZES } from "@/constants/theme";
import { useGetRegionOptionsQuery } from "@/lib/api/businesses";
import { formatTimeZoneCity } from "@/lib/format/time";
import type { BusinessForm } from "./use-edit-business-form";

const FIELDS_SKELETON = (
  <Card>
    {["country", "timeZone", "currency"].map((name) => (
      <Fragment key={name}>
        <SkeletonBlock width={80} height={12} />
        <SkeletonBlock height={SIZES.input} radius={RADII.input} />
      </Fragment>
    ))}
  </Card>
);

interface RegionFieldsProps {
  form: BusinessForm;
  isCurrencyLocked?: boolean;
  isTimeZoneLocked?: boolean;
}

/** Lists `currentTimeZone` first. A phone can report it under an alias that `timeZones` lacks. */
function listTimeZoneOptions(timeZones: string[], currentTimeZone: string): SelectOption[] {
  return [...new Set([currentTimeZone, ...timeZones])].map((timeZone) => ({
    value: timeZone,
    label: formatTimeZoneCity(timeZone),
    description: timeZone.replaceAll("_", " "),
  }));
}

export function RegionFields({
  form: { control, setValue },
  isCurrencyLocked,
  isTimeZoneLocked,
}: RegionFieldsProps): ReactNode {
  const regionOptionsQuery = useGetRegionOptionsQuery(undefined, { refetchOnFocus: false });
  const timeZone = useWatch({ control, name: "timeZone" });

  function selectCountryCurrency(country: string): void {
    const currency = regionOptionsQuery.data?.currencyByCountry[country];
    if (currency && !isCurrencyLocked) setValue("currency", currency, { shouldDirty: true });
  }

  return (
    <>
      <SectionLabel label="Region" />
      <QuerySection
        query={regionOptionsQuery}
        errorMessage="The country, time zone and currency didn’t load."
        skeleton={FIELDS_SKELETON}
      >
        {({ countries, currencies, timeZones }) => (
          <Card>
            <SelectField
              control={control}
              name="country"
              label="Country"
              options={countries.map(({ code, name }) => ({ value: code, label: name }))}
              onChange={selectCountryCurrency}
            />
            <SelectField
              control={control}
              name="timeZone"
              label="Time zone"
              options={listTimeZoneOptions(timeZones, timeZone)}
              isLocked={isTimeZoneLocked}
              hint={
                isTimeZoneLocked
                  ? "Fixed while you have upcoming bookings, so that their times don’t shift."
                  : undefined
              }
            />
            <SelectField
              control={control}
              name="currency"
              label="Currency"
              options={currencies.map(({ code, name }) => ({ value: code, label: name, description: code }))}
              isLocked={isCurrencyLocked}
              hint={
                isCurrencyLocked ? "Fixed once you have a service, so that your prices keep their value." : undefined
              }
            />
          </Card>
        )}
      </QuerySection>
    </>
  );
}
