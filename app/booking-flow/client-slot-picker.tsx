import type { ComponentProps, ReactNode } from "react";
import { SlotGridSkeleton } from "@/components/slot-picker/slot-grid";
import { SlotPicker, type SlotSelection } from "@/components/slot-picker/slot-picker";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { hideToast } from "@/components/ui/toast";
import { useContactActions } from "@/components/use-contact-actions";
import { RADII } from "@/constants/theme";
import type { Business } from "@/shared/schemas/business";

export interface ChosenSlot extends SlotSelection {
  /** Undefined for "Any available". */
  staffName: string | undefined;
}

interface ClientSlotPickerProps extends Omit<ComponentProps<typeof SlotPicker>, "onSelect"> {
  business: Business;
  serviceName: string;
  /** Follows `serviceName` on the first line. */
  serviceDetail: string;
  onSelect: (slot: ChosenSlot) => void;
}

/** The time step that booking and rescheduling share. */
export function ClientSlotPicker({
  serviceName,
  serviceDetail,
  onSelect,
  ...picker
}: ClientSlotPickerProps): ReactNode {
  const { callPhone } = useContactActions();

  function handleSelect(selection: SlotSelection): void {
    hideToast();
    onSelect({ ...selection, staffName: picker.staffMembers.find(({ id }) => id === selection.staffId)?.name });
  }

  return (
    <>
      <Text color="textSecondary">
        <Text variant="bodyStrong">{serviceName}</Text> · {serviceDetail}
      </Text>
      <SlotPicker
        {...picker}
        fallbackAction={{ label: "Call to ask", icon: "call", onPress: () => callPhone(picker.business.phone) }}
        onSelect={handleSelect}
      />
    </>
  );
}

/** The shape of a `ClientSlotPicker`, for use inside `Skeleton`. */
export function ClientSlotPickerSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="55%" height={18} />
      <SkeletonBlock width={90} height={24} />
      <SkeletonBlock height={76} radius={RADII.button} />
      <SlotGridSkeleton />
    </>
  );
}
