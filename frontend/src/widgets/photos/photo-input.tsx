import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Banner } from "@/components/banner";
import { ErrorMessage } from "@/components/field";
import { Icon, type IconName } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { Column, Row } from "@/components/layout";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { useDeviceServices, type PhotoSource } from "@/device/device-services";
import { useAsyncAction } from "@/hooks/use-async-action";
import type { LocalPhoto } from "@/offline/outbox-types";
import { colors, radius, sizes, spacing } from "@/theme";

import { PhotoThumbnail } from "./photo-thumbnail";

/** "capturing" means that the camera is open. In a stored draft, it lets the photo be recovered after a restart. */
export type PhotoValue = LocalPhoto | "capturing" | null;

export function getAttachedPhoto(value: PhotoValue): LocalPhoto | null {
  return value === "capturing" ? null : value;
}

interface PhotoInputProps {
  /** What the photo shows, such as "Tyres". */
  caption: string;
  value: PhotoValue;
  onChange: (value: PhotoValue) => void;
  /** Text beside the tiles while no photo is attached. */
  children: ReactNode;
}

function SourceTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

export function PhotoInput({ caption, value, onChange, children }: PhotoInputProps): ReactElement {
  const { photos, openSettings } = useDeviceServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const photo = getAttachedPhoto(value);

  const {
    runAction: attachPhoto,
    isRunning,
    errorMessage,
  } = useAsyncAction(async (getPath: () => Promise<string | null>) => {
    let path: string | null = null;
    try {
      path = await getPath();
    } finally {
      onChange(path ? { id: randomUUID(), path } : null);
    }
  });

  async function capturePath(source: PhotoSource): Promise<string | null> {
    onChange("capturing");
    const capture = await photos.capturePhoto(source);
    setIsCameraDenied(capture.status === "denied");
    return capture.status === "captured" ? capture.path : null;
  }

  const recoverPhoto = useEffectEvent(() => {
    if (value === "capturing") void attachPhoto(photos.recoverInterruptedCapture);
  });
  useEffect(() => recoverPhoto(), []);

  function removePhoto({ path }: LocalPhoto): void {
    onChange(null);
    void photos.deletePhoto(path);
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        {photo ? (
          <PhotoThumbnail uri={photos.getUri(photo.path)} caption={caption} />
        ) : (
          <>
            <SourceTile
              icon="camera-outline"
              label="Take a photo"
              onPress={() => attachPhoto(() => capturePath("camera"))}
            />
            <SourceTile
              icon="images-outline"
              label="Choose from gallery"
              onPress={() => attachPhoto(() => capturePath("gallery"))}
            />
          </>
        )}
        <Column gap="none" isFlexible style={styles.text}>
          {photo ? (
            <>
              <Text variant="strong">Photo added</Text>
              <Text variant="caption">Tap it to enlarge.</Text>
            </>
          ) : (
            children
          )}
        </Column>
        {isRunning && <ActivityIndicator aria-label="Adding the photo" color={colors.accent} />}
        {photo && (
          <IconButton icon="trash-outline" accessibilityLabel="Remove photo" onPress={() => removePhoto(photo)} />
        )}
      </Row>
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera"
          title="Camera access is off"
          message="Choose a photo from the gallery, or tap here to open settings."
          onPress={openSettings}
        />
      )}
      <ErrorMessage message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { paddingLeft: spacing.xs },
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
  },
});
