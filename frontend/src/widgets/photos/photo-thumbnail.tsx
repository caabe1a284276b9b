import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useGetPhotoDataUriQuery } from "@/api/downloads";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { colors, radius, sizes } from "@/theme";

import { PhotoViewer } from "./photo-viewer";

interface ThumbnailProps {
  caption: string;
  /** Takes the whole width, for a screen that leads with its photo. */
  isLarge?: boolean;
}

/** Opens the photo full screen when pressed. */
export function PhotoThumbnail({ uri, caption, isLarge }: ThumbnailProps & { uri: string }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`View photo: ${caption}`}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.tile, isLarge && styles.largeTile]}
      >
        <Image source={uri} accessibilityLabel={caption} cachePolicy="none" style={styles.image} />
      </Touchable>
      {isViewerOpen && <PhotoViewer uri={uri} caption={caption} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

/** `url` is the API path that serves a record's photo. */
export function ServerPhotoThumbnail({ url, caption, isLarge }: ThumbnailProps & { url: string }): ReactElement {
  const {
    currentData: uri,
    isFetching,
    refetch,
  } = useGetPhotoDataUriQuery(url, { refetchOnFocus: false, refetchOnMountOrArgChange: false });
  if (uri) return <PhotoThumbnail uri={uri} caption={caption} isLarge={isLarge} />;
  return (
    <Touchable
      aria-label={isFetching ? "Loading photo" : "The photo did not load. Retry"}
      disabled={isFetching}
      onPress={refetch}
      style={[styles.tile, isLarge && styles.largeTile]}
    >
      {isFetching ? <ActivityIndicator aria-hidden color={colors.secondary} /> : <Icon name="refresh" size={24} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  largeTile: { width: "100%", height: 240 },
  image: { width: "100%", height: "100%" },
});
