from clubs.tests.fixtures import *  # noqa: F403
