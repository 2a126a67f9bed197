export type MaterialColor =
  | 'white'
  | 'gray'
  | 'anthracite'
  | 'black'
  | 'brown'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'teal'
  | 'blue'
  | 'violet';

export type WireColor = MaterialColor | 'greenYellow';

/** Color temperature: about 3000 K, 4000 K and 6500 K. */
export type LampTone = 'warm' | 'neutral' | 'daylight';

export type OfferTheme = 'cobalt' | 'copper' | 'forest' | 'graphite' | 'plum';

/** A `rating` is printed on the product and has at most six characters, such as "B16", "40 A" or "24 V". */
export type Illustration =
  // Cables and wires
  | { kind: 'sheathedCable'; coreCount: number }
  | { kind: 'undergroundCable'; coreCount: number }
  | { kind: 'flexibleCord'; coreCount: number; color: MaterialColor }
  | { kind: 'wireCoil'; color: WireColor }
  | { kind: 'controlCable'; coreCount: number }
  | { kind: 'dataCable'; color: MaterialColor }
  | { kind: 'telephoneCable' }
  // Installation material
  | { kind: 'circuitBreaker'; poleCount: number; rating: string }
  | { kind: 'residualCurrentDevice'; poleCount: number; rating: string }
  | { kind: 'surgeArrester'; poleCount: number }
  | { kind: 'fuseLink'; rating: string }
  | { kind: 'distributionBoard'; rowCount: number }
  | { kind: 'leverConnector'; conductorCount: number }
  | { kind: 'terminalBlock'; color: WireColor }
  | { kind: 'wireFerrule'; color: MaterialColor }
  | { kind: 'socketOutlet'; color: MaterialColor }
  | { kind: 'lightSwitch'; color: MaterialColor }
  | { kind: 'cavityWallBox' }
  | { kind: 'junctionBox'; color: MaterialColor }
  | { kind: 'corrugatedConduit'; color: MaterialColor }
  | { kind: 'trunking'; color: MaterialColor }
  | { kind: 'cableTie'; color: MaterialColor }
  | { kind: 'cableGland'; color: MaterialColor }
  | { kind: 'ceePlug'; poleCount: number }
  // Lamps
  | { kind: 'ledBulb'; tone: LampTone }
  | { kind: 'ledSpot'; tone: LampTone }
  | { kind: 'ledTube'; tone: LampTone }
  | { kind: 'ledPanel'; tone: LampTone }
  | { kind: 'floodlight'; tone: LampTone }
  | { kind: 'downlight'; tone: LampTone }
  // Tools
  | { kind: 'cordlessDrill'; color: MaterialColor }
  | { kind: 'rotaryHammer'; color: MaterialColor }
  | { kind: 'angleGrinder'; color: MaterialColor }
  | { kind: 'screwdriver' }
  | { kind: 'pliers' }
  | { kind: 'multimeter'; color: MaterialColor }
  // Building technology
  | { kind: 'motionDetector'; color: MaterialColor }
  | { kind: 'smokeAlarm' }
  | { kind: 'roomThermostat' }
  // Satellite
  | { kind: 'satelliteDish'; color: MaterialColor }
  | { kind: 'lnb'; outputCount: number }
  | { kind: 'coaxialCable'; color: MaterialColor }
  // Automation
  | { kind: 'contactor'; rating: string }
  | { kind: 'powerSupply'; rating: string }
  | { kind: 'proximitySensor' }
  // Renewable energy
  | { kind: 'solarModule' }
  | { kind: 'inverter' }
  | { kind: 'wallbox'; color: MaterialColor };

export type IllustrationOf<Kind extends Illustration['kind']> = Extract<Illustration, { kind: Kind }>;
