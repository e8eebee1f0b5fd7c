require('../journeys/privacy')(require('../support/nativeApp').appTest);
