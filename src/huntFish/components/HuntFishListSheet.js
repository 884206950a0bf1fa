export default function HuntFishListSheet() {
  return null;
}
