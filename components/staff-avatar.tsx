import type { ReactNode } from "react";
import { useAppEnvironment } from "@/hooks/use-app-environment";
import type { PublicStaffMember } from "@/shared/schemas/staff";
import { Avatar } from "./ui/avatar";

interface StaffAvatarProps {
  staffMember: Pick<PublicStaffMember, "name" | "colour" | "photoId">;
  size?: number;
}

export function StaffAvatar({ staffMember: { name, colour, photoId }, size }: StaffAvatarProps): ReactNode {
  const { apiBaseUrl } = useAppEnvironment();
  return (
    <Avatar
      name={name}
      colour={colour}
      size={size}
      photo={photoId ? { uri: `${apiBaseUrl}/photos/${photoId}` } : undefined}
    />
  );
}
