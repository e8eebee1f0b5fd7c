require('../journeys/card')(require('../support/nativeApp').appTest);
