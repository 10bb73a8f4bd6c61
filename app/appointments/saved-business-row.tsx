import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { RowContent } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { showErrorToast } from "@/components/ui/toast";
import { Touchable } from "@/components/ui/touchable";
import { BUSINESS_CATEGORIES } from "@/constants/business-categories";
import { SPACING } from "@/constants/theme";
import { useConfirm } from "@/hooks/use-confirm";
import { useRemoveSavedBusinessMutation } from "@/lib/api/saved-businesses";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatPhone } from "@/lib/format/phone";
import type { Business } from "@/shared/schemas/business";
import { ContactBusinessButtons } from "./contact-business-buttons";
import { DirectionsRow } from "./directions-row";

/** With larger text, the name needs the width of the icon. */
const MAX_ICON_FONT_SCALE = 1.35;

/** A saved business with its Book button. Pressing the name opens its contact details and the way to remove it. */
export function SavedBusinessRow({ business }: { business: Business }): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [removeSavedBusiness] = useRemoveSavedBusinessMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, label: categoryLabel } = BUSINESS_CATEGORIES[business.category];
  const hasIcon = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE;

  function startBooking(): void {
    setIsSheetOpen(false);
    navigation.navigate("ChooseService", { bookingCode: business.bookingCode });
  }

  async function removeBusiness(): Promise<void> {
    setIsSheetOpen(false);
    const isConfirmed = await confirm({
      title: `Remove ${business.name}?`,
      message: `Your appointments there stay booked. To add it again, use the code ${business.bookingCode}.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await removeSavedBusiness(business.id).unwrap().catch(showErrorToast);
  }

  return (
    <View style={styles.row}>
      <Touchable label={`About ${business.name}`} onPress={() => setIsSheetOpen(true)} style={styles.summary}>
        <RowContent
          icon={hasIcon ? icon : undefined}
          title={business.name}
          subtitle={business.category === "other" ? business.address : categoryLabel}
        />
      </Touchable>
      <Button
        label="Book"
        accessibilityLabel={`Book at ${business.name}`}
        size="pill"
        requiresNetwork
        onPress={startBooking}
      />
      <Sheet title={business.name} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View>
          {business.address && <DirectionsRow icon="place" title={business.address} address={business.address} />}
          <RowContent icon="call" title={formatPhone(business.phone, DEVICE_LOCALE.country)} />
        </View>
        <Button label="Book an appointment" requiresNetwork onPress={startBooking} />
        <ContactBusinessButtons business={business} />
        <Button label="Remove from your places" variant="dangerText" requiresNetwork onPress={removeBusiness} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.smallGap },
  summary: { flex: 1 },
});
