import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useConfirm, type ConfirmOptions } from "@/hooks/use-confirm";
import { isApiError } from "@/lib/api/api-error";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import type { Booking } from "@/shared/schemas/booking";
import type { Acknowledgement } from "@/shared/schemas/hours";

interface ChangeRequest {
  /** Starts the mutation. It is called again, with the affected bookings acknowledged, after "Save anyway". */
  sendRequest: (acknowledgement: Acknowledgement) => { unwrap: () => Promise<unknown> };
  successMessage: string;
}

interface Warning {
  request: ChangeRequest;
  bookings: Booking[];
}

export interface WorkingTimeChange {
  /** True from the request until it fails or the screen has closed. */
  isPending: boolean;
  isWarningOpen: boolean;
  affectedBookings: Booking[];
  /** Closes the screen on success, opens the warning on `bookings_affected`, and rejects with any other error. */
  submitChange: (request: ChangeRequest) => Promise<void>;
  /** As `submitChange`, but asks first and shows an error as a toast. */
  submitRemoval: (confirmation: ConfirmOptions, request: ChangeRequest) => Promise<void>;
  /** With `staffId`, the screen is replaced by that person's bookings outside hours instead of closing. */
  acceptWarning: (staffId?: string) => Promise<void>;
  closeWarning: () => void;
}

/** Sends a change of working time from an editor screen. `WorkingTimeEditor` renders the result. */
export function useWorkingTimeChange(): WorkingTimeChange {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const confirm = useConfirm();
  const [status, setStatus] = useState<"idle" | "sending" | "saved">("idle");
  const [warning, setWarning] = useState<Warning | null>(null);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const [reassignedStaffId, setReassignedStaffId] = useState<string>();

  // Closing in an effect guarantees that the unsaved-changes guard has already been rendered as disabled.
  useEffect(() => {
    if (status !== "saved" || !isFocused) return;
    if (!reassignedStaffId) return navigation.goBack();
    navigation.dispatch(
      StackActions.replace("ReassignBookings", { staffId: reassignedStaffId, scope: "outsideHours" }),
    );
  }, [status, isFocused, reassignedStaffId, navigation]);

  async function submitChange(request: ChangeRequest, acknowledgement: Acknowledgement = {}): Promise<void> {
    setStatus("sending");
    try {
      await request.sendRequest(acknowledgement).unwrap();
    } catch (error) {
      setStatus("idle");
      if (!isApiError(error, "bookings_affected")) throw error;
      playOutcomeHaptic("warning");
      setWarning({ request, bookings: error.details.bookings ?? [] });
      setIsWarningOpen(true);
      return;
    }
    playOutcomeHaptic("success");
    setStatus("saved");
    showToast({ message: request.successMessage });
  }

  async function submitRemoval(confirmation: ConfirmOptions, request: ChangeRequest): Promise<void> {
    const isConfirmed = await confirm({ ...confirmation, isDestructive: true });
    if (isConfirmed) await submitChange(request).catch(showErrorToast);
  }

  async function acceptWarning(staffId?: string): Promise<void> {
    if (!warning) return;
    setReassignedStaffId(staffId);
    const acknowledgedBookingIds = warning.bookings.map(({ id }) => id);
    await submitChange(warning.request, { acknowledgedBookingIds }).catch(showErrorToast);
  }

  function closeWarning(): void {
    setIsWarningOpen(false);
    setReassignedStaffId(undefined);
  }

  return {
    isPending: status !== "idle",
    isWarningOpen,
    affectedBookings: warning?.bookings ?? [],
    submitChange,
    submitRemoval,
    acceptWarning,
    closeWarning,
  };
}
