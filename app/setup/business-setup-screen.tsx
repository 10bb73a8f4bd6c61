import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { BookingRulesFields } from "@/app/business/booking-rules-fields";
import { buildBusinessFormSchema } from "@/app/business/business-form-schema";
import { BusinessIdentityFields } from "@/app/business/business-identity-fields";
import { RegionFields } from "@/app/business/region-fields";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useAppDispatch } from "@/hooks/use-store";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import { useCreateBusinessMutation } from "@/lib/api/businesses";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { openNewBusiness } from "@/lib/store/session-thunks";
import { DEFAULT_MAX_ADVANCE_DAYS } from "@/shared/schemas/business";

const DEFAULT_RULES = {
  slotStepMin: 15,
  leadTimeMin: 60,
  cancelCutoffMin: 120,
  maxAdvanceDays: DEFAULT_MAX_ADVANCE_DAYS,
} as const;

export function BusinessSetupScreen({ navigation }: ScreenProps<"BusinessSetup">): ReactNode {
  const dispatch = useAppDispatch();
  const { user } = useAccount();
  const [createBusiness] = useCreateBusinessMutation();
  const { timeZone, country, currency } = DEVICE_LOCALE;
  const form = useForm({
    resolver: zodResolver(buildBusinessFormSchema()),
    defaultValues: {
      name: "",
      phone: "",
      email: user.email,
      address: "",
      timeZone,
      country,
      currency,
      ...DEFAULT_RULES,
    },
  });
  useUnsavedChangesGuard(form.formState);

  const submit = createSubmitHandler(form, async (values) => {
    const business = await createBusiness(values).unwrap();
    await dispatch(openNewBusiness(business.id));
    playOutcomeHaptic("success");
    navigation.popTo("Tabs", { screen: "HomeTab" });
    navigation.navigate("SetupComplete", { business });
  });

  return (
    <Screen
      header={<Header title="Set up your business" navigationButton="close" />}
      footer={
        <Button label="Create business" requiresNetwork isPending={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <Text color="textSecondary">This takes about a minute. Then you get a code that clients use to book you.</Text>
      <BusinessIdentityFields form={form} />
      <RegionFields form={form} />
      <SectionLabel label="Booking rules" />
      <BookingRulesFields form={form} />
    </Screen>
  );
}
