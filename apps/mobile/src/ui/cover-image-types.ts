/** A decorative image that fills its parent. */
export interface CoverImageProps {
  uri: string;
  /** A cached image, shown while `uri` loads. */
  placeholderUri?: string;
  onError: () => void;
}
