require('../journeys/card')(require('../support/browserTest').appTest);
