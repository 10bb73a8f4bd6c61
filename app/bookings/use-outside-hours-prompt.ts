import { useConfirm } from "@/hooks/use-confirm";
import { isApiError } from "@/lib/api/api-error";
import type { StaffBookingOptions } from "@/shared/schemas/booking-input";

export type SendRequest<Result> = (options: Pick<StaffBookingOptions, "allowOutsideHours">) => Promise<Result>;

export interface OutsideHoursPrompt {
  confirmLabel: string;
  hasSeveralVisits?: boolean;
}

/**
 * Returns a function that sends a booking request. On `outside_hours` it asks, and either repeats the request with
 * `allowOutsideHours` or resolves to null.
 */
export function useOutsideHoursPrompt(): <Result>(
  prompt: OutsideHoursPrompt,
  sendRequest: SendRequest<Result>,
) => Promise<Result | null> {
  const confirm = useConfirm();

  return async function sendWithOutsideHoursPrompt({ confirmLabel, hasSeveralVisits }, sendRequest) {
    try {
      return await sendRequest({});
    } catch (error) {
      if (!isApiError(error, "outside_hours")) throw error;
    }
    const subject = hasSeveralVisits ? "At least one visit" : "This time";
    const isAllowed = await confirm({
      title: "Outside working hours",
      message: `${subject} is in a break, in time off or outside the shift. Clients couldn’t book it themselves.`,
      confirmLabel,
      cancelLabel: "Go back",
    });
    return isAllowed ? sendRequest({ allowOutsideHours: true }) : null;
  };
}
