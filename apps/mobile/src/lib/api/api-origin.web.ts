export function getApiOrigin(): string {
  return window.location.origin;
}
