/** Marks the safe-area insets that `with-insets` adds: a camera island and a home indicator. */
export const InsetMarkers = () => (
  <>
    <div className="camera-island" />
    <div className="home-indicator" />
  </>
);
