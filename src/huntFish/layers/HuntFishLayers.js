import HuntFishPointLayers from './HuntFishPointLayers';
import HuntingAreaLayers from './HuntingAreaLayers';

export default function HuntFishLayers() {
  return (
    <>
      <HuntingAreaLayers />
      <HuntFishPointLayers />
    </>
  );
}
