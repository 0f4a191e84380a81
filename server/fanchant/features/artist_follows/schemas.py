from fanchant.api.schemas import ApiInput, ArtistId


class ArtistFollowInput(ApiInput):
    artist_id: ArtistId
