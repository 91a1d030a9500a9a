from datetime import timedelta
from typing import get_args

import pytest

from windrow.mail.service import MailKind, build_mail
from windrow.models.enums import Language


def build_test_mail(kind, language=Language.ENGLISH, company_name="Oberau"):
    names = {"company_name": company_name, "inviter_name": "Owner 1"}
    return build_mail(kind, "driver@windrow.example", language, "ABCD EFGH", timedelta(days=7), **names)


@pytest.mark.parametrize("kind", get_args(MailKind))
def test_each_language_has_its_own_texts(kind):
    assert len({build_test_mail(kind, language).subject for language in Language}) == len(Language)


def test_line_break_in_a_name_stays_out_of_the_subject():
    mail = build_test_mail("invitation", company_name="Oberau\r\nContracting")

    assert mail.subject == "Join Oberau Contracting on Windrow"


def test_placeholder_in_a_name_stays_text():
    assert build_test_mail("invitation", company_name="{recipient}").subject == "Join {recipient} on Windrow"
