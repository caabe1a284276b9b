import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useGetPhotoDataUriQuery } from "@/api/downloads";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { colors, radius, sizes } from "@/theme";

import { PhotoViewer } from "./photo-viewer";

// A stored photo never changes.
const PHOTO_QUERY_OPTIONS = { refetchOnFocus: false, refetchOnMountOrArgChange: false };

interface ThumbnailProps {
  caption: string;
  /** Takes the whole width, for a screen that leads with its photo. */
  isLarge?: boolean;
}

interface PhotoTileProps extends ThumbnailProps {
  uri: string;
  renderViewer: (closeViewer: () => void) => ReactElement;
}

function PhotoTile({ uri, caption, isLarge, renderViewer }: PhotoTileProps): ReactElement {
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
      {isViewerOpen && renderViewer(() => setIsViewerOpen(false))}
    </>
  );
}

/** A photo that is stored on the phone. It opens full screen when pressed. */
export function PhotoThumbnail({ uri, caption }: { uri: string; caption: string }): ReactElement {
  return (
    <PhotoTile
      uri={uri}
      caption={caption}
      renderViewer={(closeViewer) => <PhotoViewer uri={uri} caption={caption} onClose={closeViewer} />}
    />
  );
}

interface ServerPhotoViewerProps {
  url: string;
  /** Shown until the full-size photo has loaded. */
  thumbnailUri: string;
  caption: string;
  onClose: () => void;
}

function ServerPhotoViewer({ url, thumbnailUri, ...viewerProps }: ServerPhotoViewerProps): ReactElement {
  const { currentData: uri, isFetching, refetch } = useGetPhotoDataUriQuery(url, PHOTO_QUERY_OPTIONS);
  const label = isFetching ? "Loading full size" : "Retry full size";
  return (
    <PhotoViewer
      {...viewerProps}
      uri={uri ?? thumbnailUri}
      footer={
        !uri && <Button label={label} icon="refresh" variant="secondary" isLoading={isFetching} onPress={refetch} />
      }
    />
  );
}

/** `url` is the API path that serves a record's photo. A small tile downloads the full size only when it is opened. */
export function ServerPhotoThumbnail({ url, caption, isLarge }: ThumbnailProps & { url: string }): ReactElement {
  const tileUrl = isLarge ? url : `${url}?is_thumbnail=true`;
  const { currentData: uri, isFetching, refetch } = useGetPhotoDataUriQuery(tileUrl, PHOTO_QUERY_OPTIONS);
  if (uri) {
    return (
      <PhotoTile
        uri={uri}
        caption={caption}
        isLarge={isLarge}
        renderViewer={(closeViewer) => (
          <ServerPhotoViewer url={url} thumbnailUri={uri} caption={caption} onClose={closeViewer} />
        )}
      />
    );
  }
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
  largeTile: { width: "100%", height: "auto", aspectRatio: 3 / 2 },
  image: { width: "100%", height: "100%" },
});
