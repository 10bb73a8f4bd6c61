import { useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { StaffAvatar } from "@/components/staff-avatar";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { PROFILE_AVATAR_SIZE } from "@/components/ui/profile-heading";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { Touchable } from "@/components/ui/touchable";
import { RADII } from "@/constants/theme";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useIsOnline } from "@/hooks/use-is-online";
import { defineStyles, useTheme } from "@/hooks/use-theme";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { useDeleteStaffPhotoMutation, useUploadStaffPhotoMutation } from "@/lib/api/staff";
import { MAX_PHOTO_SIZE_MB, type StaffMember } from "@/shared/schemas/staff";

function getUploadErrorMessage(error: unknown): string {
  if (isApiError(error, "payload_too_large")) return `Choose a photo of at most ${MAX_PHOTO_SIZE_MB} MB.`;
  return isApiError(error) ? getErrorMessage(error) : "That photo couldn’t be opened. Choose another.";
}

/** The person's avatar, which adds, replaces or removes their photo. */
export function StaffPhotoButton({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { photoPicker } = useDeviceAdapters();
  const [uploadPhoto, upload] = useUploadStaffPhotoMutation();
  const [deletePhoto, deletion] = useDeleteStaffPhotoMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPending = upload.isLoading || deletion.isLoading;

  async function choosePhoto(): Promise<void> {
    setIsSheetOpen(false);
    try {
      const photo = await photoPicker.pickPhoto();
      if (photo) await uploadPhoto({ staffId: staffMember.id, photo }).unwrap();
    } catch (error) {
      showToast({ message: getUploadErrorMessage(error), isError: true });
    }
  }

  async function removePhoto(): Promise<void> {
    setIsSheetOpen(false);
    const { error } = await deletePhoto(staffMember.id);
    if (error) showErrorToast(error);
  }

  return (
    <>
      <Touchable
        label={staffMember.photoId ? "Change photo" : "Add photo"}
        disabled={!isOnline || isPending}
        aria-busy={isPending}
        onPress={staffMember.photoId ? () => setIsSheetOpen(true) : choosePhoto}
      >
        <StaffAvatar staffMember={staffMember} size={PROFILE_AVATAR_SIZE} />
        {isPending && (
          <ActivityIndicator aria-hidden color={colors.onForest} style={[StyleSheet.absoluteFill, styles.progress]} />
        )}
        {isOnline && (
          <View style={styles.badge}>
            <Icon name="photo-camera" size={16} color="onPrimary" />
          </View>
        )}
      </Touchable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Photo">
        <Text color="textSecondary">Clients see it when they book.</Text>
        <Button label="Choose another photo" icon="photo-library" requiresNetwork onPress={choosePhoto} />
        <Button label="Remove photo" variant="dangerText" requiresNetwork onPress={removePhoto} />
      </Sheet>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  progress: { borderRadius: RADII.pill, backgroundColor: colors.backdrop },
  badge: {
    position: "absolute",
    right: -4,
    bottom: -4,
    padding: 6,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
