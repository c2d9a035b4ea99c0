export { TrackSketch as MapDrawing } from './TrackSketch';
