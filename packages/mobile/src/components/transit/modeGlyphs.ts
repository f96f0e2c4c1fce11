import BusFront from "lucide-react-native/icons/bus-front";
import CableCar from "lucide-react-native/icons/cable-car";
import TrainFront from "lucide-react-native/icons/train-front";
import TramFront from "lucide-react-native/icons/tram-front";

export const MODE_GLYPHS = { bus: BusFront, rail: TrainFront, lightRail: TramFront, cable: CableCar };
