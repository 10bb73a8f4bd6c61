import { useState, type ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useToday } from "@/hooks/use-now";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { useDownloadExportMutation } from "@/lib/api/exports";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import type { Business } from "@/shared/schemas/business";
import type { ExportResource } from "@/shared/schemas/export";
import { ActionRow } from "./action-row";

const EXPORT_OPTIONS = [
  { resource: "clients", icon: "group", title: "Client list", subtitle: "Contact details, visits and notes" },
  { resource: "bookings", icon: "event-note", title: "All bookings", subtitle: "Times, services and prices" },
] as const;

const SHARE_FAILURE_MESSAGE = "The file couldn’t be shared. Check that your phone has free space and try again.";

interface ExportSheetProps {
  business: Business;
  isOpen: boolean;
  onClose: () => void;
}

export function ExportSheet({ business, isOpen, onClose }: ExportSheetProps): ReactNode {
  const today = useToday(business.timeZone);
  const { share } = useDeviceAdapters();
  const [downloadExport] = useDownloadExportMutation();
  const [pendingResource, setPendingResource] = useState<ExportResource>();

  async function shareExport(resource: ExportResource): Promise<void> {
    setPendingResource(resource);
    const decimalSeparator = DEVICE_LOCALE.decimalSeparator === "," ? "," : ".";
    const download = downloadExport({ businessId: business.id, resource, decimalSeparator });
    try {
      await share.shareCsvFile(`dayleaf-${resource}-${today}.csv`, await download.unwrap());
      onClose();
    } catch (error) {
      showToast({ message: isApiError(error) ? getErrorMessage(error) : SHARE_FAILURE_MESSAGE, isError: true });
    } finally {
      // Removes the file's content from the store.
      download.reset();
      setPendingResource(undefined);
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Export to a spreadsheet">
      <Text color="textSecondary">A CSV file for Excel, Numbers or Sheets.</Text>
      <ListGroup>
        {EXPORT_OPTIONS.map(({ resource, ...content }) => (
          <ActionRow
            key={resource}
            {...content}
            isPending={pendingResource === resource}
            isDisabled={pendingResource !== undefined}
            onPress={() => shareExport(resource)}
          />
        ))}
      </ListGroup>
      <Notice icon="lock" message="These files hold your clients’ personal details. Share them with care." />
    </Sheet>
  );
}
