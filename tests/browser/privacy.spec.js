require('../journeys/privacy')(require('../support/browserTest').appTest);
