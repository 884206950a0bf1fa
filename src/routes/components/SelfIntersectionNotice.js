import Notice from '../../ui/Notice';

/** Says why a closed shape has no area. It renders nothing for any other shape. */
export default function SelfIntersectionNotice({ closed, areaM2 }) {
  if (!closed || areaM2 !== null) return null;
  return (
    <Notice
      tone="danger"
      title="This shape crosses itself,"
      message="so it has no area. Move a point to untangle it."
    />
  );
}
