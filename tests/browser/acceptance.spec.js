require('../journeys/acceptance')(require('../support/browserTest').appTest);
