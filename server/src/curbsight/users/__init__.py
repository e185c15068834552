"""The account: profile, permits and deletion."""
