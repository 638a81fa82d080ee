export const BlurView = () => <div className="blur" />;
