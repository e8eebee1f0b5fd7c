require('../journeys/acceptance')(require('../support/nativeApp').appTest);
