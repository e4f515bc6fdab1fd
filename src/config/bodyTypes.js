const SHARED_DEFAULTS = { drivetrainEff: 0.9, regenEff: 0.9, auxKw: 1 };

/**
 * `defaults` prefill the Custom Vehicle editor. They are the rounded medians of the
 * reference vehicles, except for the van: the reference vans carry passengers, and
 * the default is a taller, part-loaded cargo van.
 */
export const BODY_TYPES = {
  car: {
    label: 'Car',
    groupTitle: 'Cars',
    noun: 'car',
    defaults: {
      ...SHARED_DEFAULTS,
      usableBatteryKwh: 63,
      massKg: 1930,
      cd: 0.3,
      frontalAreaM2: 2.3,
      crr: 0.0078,
    },
  },
  suv: {
    label: 'SUV',
    groupTitle: 'SUVs',
    noun: 'SUV',
    defaults: {
      ...SHARED_DEFAULTS,
      usableBatteryKwh: 79,
      massKg: 2270,
      cd: 0.32,
      frontalAreaM2: 2.6,
      crr: 0.007,
    },
  },
  van: {
    label: 'Van',
    groupTitle: 'Vans',
    noun: 'cargo van',
    defaults: {
      ...SHARED_DEFAULTS,
      usableBatteryKwh: 68,
      massKg: 2800,
      cd: 0.36,
      frontalAreaM2: 4.2,
      crr: 0.008,
    },
  },
  truck: {
    label: 'Truck',
    groupTitle: 'Trucks',
    noun: 'pickup truck',
    defaults: {
      ...SHARED_DEFAULTS,
      usableBatteryKwh: 129,
      massKg: 3180,
      cd: 0.37,
      frontalAreaM2: 3.4,
      crr: 0.0067,
    },
  },
};
