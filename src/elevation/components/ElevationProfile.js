export default function ElevationProfile() {
  return null;
}
