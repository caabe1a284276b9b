import type { ReactElement } from "react";

import { ServerPhotoThumbnail } from "@/widgets/photos/photo-thumbnail";

interface InspectionThumbnailProps {
  inspectionId: string;
  photoId: string;
  caption: string;
  isLarge?: boolean;
}

export function InspectionThumbnail({ inspectionId, photoId, ...props }: InspectionThumbnailProps): ReactElement {
  return <ServerPhotoThumbnail {...props} url={`/api/v1/inspections/${inspectionId}/photos/${photoId}`} />;
}
